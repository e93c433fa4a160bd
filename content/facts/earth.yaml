- id: earth-01
  text: You are riding through space right now! Earth zooms about eighteen miles every second on its trip around the Sun.
- id: earth-02
  text: The continents are slowly moving, about as fast as your fingernails grow.
- id: earth-03
  text: There are fossils of sea creatures on top of Mount Everest. Its rocks were once under the sea!
- id: earth-04
  text: The center of the Earth is a metal ball about as hot as the surface of the Sun.
- id: earth-05
  text: Pumice is a rock so full of tiny bubbles that it can float like a bath toy.
- id: earth-06
  text: The biggest desert on Earth is covered in ice and has penguins. It is Antarctica!
- id: earth-07
  text: Long ago, all the continents fit together like puzzle pieces, making one giant land.
- id: earth-08
  text: At the North Pole, the Sun stays up all summer long, even at bedtime.
- id: earth-09
  text: The Pacific Ocean is so wide that all the land on Earth could fit inside it.
- id: earth-10
  text: Earth is a giant magnet. That is why a compass needle swings around to point north.
- id: earth-11
  text: The islands of Hawaii are the tops of huge volcanoes that grew from the bottom of the sea.
- id: earth-12
  text: Beaches come in surprising colors. Some have pink sand, some have black, and a few have green!
- id: earth-13
  text: A geyser is nature’s fountain. Some shoot hot water higher than a ten-story building.
- id: earth-14
  text: A cave in Mexico has sparkling crystals as long as a school bus.
- id: earth-15
  text: The Grand Canyon is a mile deep, and a river carved it a tiny bit at a time.
- id: earth-16
  text: Near the North and South Poles, the night sky can glow with dancing green and pink lights.
- id: earth-17
  text: A sparkly diamond and the gray tip of your pencil are both made from carbon.
- id: earth-18
  text: The Dead Sea is so salty that people bob on top of it like rubber ducks.
- id: earth-19
  text: The sandy Sahara was once green and grassy, with lakes where hippos splashed.
- id: earth-20
  text: Earth is always spinning. While you are going to bed, children far away are just waking up.
