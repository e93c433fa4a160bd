export const BUG_BITMAP = `
  .XX.....XX.
  ..X.....X..
  ..XXXXXXX..
  .XXXXXXXXX.
  .XWWWXWWWX.
  XXWKKXWKKXX
  XXWKKXWKKXX
  .XXXXXXXXX.
  .XXKWKKKXX.
  ..XXKKKXX..
  ...XXXXX...
  ..XX...XX..`;

export const KING_BITMAP = `
  .......Y...YY...Y.......
  .......YY.YYYY.Yy.......
  .......YLYYRRYYYy.......
  .......YYYYRRYYyy.......
  ......GyyyyyyyyyyG......
  ....GGHHGGGGGGGGGGGg....
  ...GHHHGGGGGGGGGGGGGg...
  ..GHKKGGGGGGGGGKKGGGGg..
  ..GHGKKKGGGGGKKKGGGHGg..
  .GGGWWWKKGGGKKWWWGGGGgg.
  .GGGKKWWWGGGKKWWWGGGGGg.
  .GGGKKWWWGGGKKWWWGGHHGg.
  .GGGGWWWGGGGGWWWGGGHHGg.
  GGGGGGGGGGGGGGGGGGGGGGgg
  GGGKKKKKKKKKKKKKKKGGGGgg
  GHGGKWWKKKKKKKWWKGGGGGgg
  GGGGGKKKKRRRRKKKGGGHGGgg
  GGGGGGKKRRRRRRKGGGGGGggg
  GGHGGGGGGGGGGGGGGGGGgggg
  gGGGGgGGGGGgGGGGGggggggg
  .gggg.ggggg.gggggg.gggg.`;

export const TOOTH_BITMAP = `
  ..WWWW....WWWw..
  .WWWWWWwwWWWWWw.
  WWWWWWWWWWWWWWww
  WWWWWWWWWWWWWWww
  WWWWKKWWWWKKWWww
  WWWWKKWWWWKKWWww
  WWXXWWWWWWWWXXww
  WWWWWWKWWKWWWWww
  .WWWWWWKKWWWWww.
  .WWWWWWWWWWWWww.
  .WWWWWWWWWWWWww.
  ..WWWWWwwWWWWw..
  ..WWWWw..WWWww..
  ..WWWw....WWww..
  ..WWWw....WWww..
  ...Www....Www...`;

export const COIN_BITMAP = `
  ..YYY..
  .YLLYy.
  YLYyYYy
  YLYyYYy
  YYYyYYy
  .YYYYy.
  ..yyy..`;

export const HEART_BITMAP = `
  .RR.RR.
  RWRRRRR
  RRRRRRR
  .RRRRR.
  ..RRR..
  ...R...`;

export const SHIELD_BITMAP = `
  WWWWWWWWWWW
  WMMMMMmmmmW
  WMMMMMmmmmW
  WMMMMMmmmmW
  WMMMMMmmmmW
  WMMMMMmmmmW
  WMMMMMmmmmW
  .WMMMMmmmW.
  ..WMMMmmW..
  ...WMMmW...
  ....WWW....`;

export const TROPHY_BITMAP = `
  ..YYYYYYY..
  YYYLYYYyyYY
  Y.YLYYYYy.Y
  Y.YLYRYYy.Y
  .YYYYYYYyY.
  ...YYYYy...
  ....YYy....
  .....Y.....
  .....Y.....
  ...YYYYy...
  ..yyyyyyy..`;

export const CLOUD_BITMAP = `
  ....XXX.......
  ..XXXXXXX.XX..
  .XXXXXXXXXXXX.
  XXXXXXXXXXXXXX`;

export const FIREWORK_BITMAP = `
  ......W......
  .W....X....W.
  ..X...X...X..
  ...X.....X...
  ......W......
  .....X.X.....
  WXX.W.W.W.XXW
  .....X.X.....
  ......W......
  ...X.....X...
  ..X...X...X..
  .W....X....W.
  ......W......`;

export const TORCH_BITMAP = `
  ..R..
  .RyR.
  RyYyR
  RYLYR
  .yLy.
  wwwww
  .XXX.
  ..X..
  ..X..`;
