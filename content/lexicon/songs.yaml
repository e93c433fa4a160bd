doesn't: '(((d ah) 1) ((z ax n t) 0))'
every: '(((eh v) 1) ((r iy) 0))'
our: '(((aa r) 1))'
