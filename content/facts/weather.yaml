- id: weather-01
  text: The water in one fluffy white cloud can weigh as much as one hundred elephants!
- id: weather-02
  text: From an airplane, you can sometimes see that a rainbow is really a whole circle.
- id: weather-03
  text: Raindrops are not pointy. Small ones are round, and big ones are shaped like hamburger buns.
- id: weather-04
  text: A flash of lightning can be five times as hot as the surface of the Sun.
- id: weather-05
  text: Snowflakes grow in countless different patterns, but those lacy little stars nearly always have six arms.
- id: weather-06
  text: Fog is a cloud on the ground. On a foggy day, you can walk through a cloud!
- id: weather-07
  text: Thunder is the sound of air spreading out super fast after lightning heats it up.
- id: weather-08
  text: Snow looks white, but it is made of clear ice. Light bouncing around inside makes it bright.
- id: weather-09
  text: Water gets used again and again. Some of today’s rain may once have been in a dinosaur’s puddle!
- id: weather-10
  text: The fresh, earthy smell that comes with rain has its very own name. It is called petrichor.
- id: weather-11
  text: Fluffy new snow makes the world quieter. It soaks up sound like a big, soft blanket.
- id: weather-12
  text: A big hailstone has layers inside, like an onion made of ice.
- id: weather-13
  text: Crickets chirp faster when the weather is warmer, like tiny singing thermometers.
- id: weather-14
  text: Bright moonlight can make a rainbow at night. It is called a moonbow!
- id: weather-15
  text: Pine cones change with the weather. They open wide when it is dry and shut tight when it is wet.
- id: weather-16
  text: Wind carries dust from Africa across a whole ocean, and sprinkles it on the Amazon rainforest.
- id: weather-17
  text: High in the mountains, tiny algae can turn snow pink. People call it watermelon snow!
- id: weather-18
  text: Sometimes rain dries up on the way down, and never reaches the ground at all.
- id: weather-19
  text: When children in Canada are building snowmen, it is summer for children in Australia.
- id: weather-20
  text: When the snow is just right, wind can roll it into shapes like giant doughnuts.
