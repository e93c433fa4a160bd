buddy-overjoyed: I feel wonderful!
buddy-happy: Hello! I love seeing you.
buddy-calm: Shall we play together?
buddy-sleepy: I’m sleepy, but so glad you’re here!
buddy-asleep: I’m having the best dream.
buddy-feed: Yum! My favorite!
buddy-play: Catch! This is fun!
buddy-tickle: That tickles!
buddy-no-stars: We get more stars when we brush!
buddy-energy-full: My tummy is full. Keep your star!
buddy-mood-full: I’m as happy as can be. Keep your star!
goal-progress: Every brush puts stars in your jar!
