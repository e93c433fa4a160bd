title: The Snowflake Waltz
style: Waltz
order: 5
minAge: 1
maxAge: 7
slides:
  - Pebble the penguin and Fern the deer skate on a frozen pond among snowy pines, under big sparkling snowflakes.
  - Pebble the penguin traces a figure eight on the ice with a giant toothbrush.
  - Fern the deer leaps lightly over the pond at night, under green and pink northern lights.
  - Pebble the penguin and Fern the deer finish their dance beside a grinning snowman and strings of lanterns.

lyrics:
  verse:
    - |
      Out on the ice where the winter winds blow,
      All of my friends go around in a row,
      Wearing a smile that is bright as the snow.
    - |
      Now let your toothbrush go out for a skate,
      Making a circle and then a big eight,
      Sweeping away what was once on your plate.
    - |
      Over the inside and over the top,
      Light as a feather, a skip and a hop,
      While there is music, we don’t want to stop.
    - |
      Now that the dancing is just about through,
      Spit out the bubbles, the way that I do,
      Bow to your grown-up, who bows back to you.
  chorus:
    - |
      Round and around,
      Hardly a sound,
      Once in the morning and once more at night,
      Dancing in circles, so gentle and light.
