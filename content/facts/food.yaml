- id: food-01
  text: Apples float in water, because up to a quarter of an apple is air.
- id: food-02
  text: Popcorn pops because a little water inside each kernel turns to steam and bursts it inside out.
- id: food-03
  text: To a plant scientist, a banana is a berry, but a strawberry is not!
- id: food-04
  text: A strawberry wears about two hundred little specks, and each one holds a tiny seed.
- id: food-05
  text: Carrots are not always orange. They also grow in purple, red, yellow, and white.
- id: food-06
  text: Bees visit about two million flowers to make one jar of honey.
- id: food-07
  text: Chocolate is made from seeds. They grow on tree trunks, inside pods shaped like footballs.
- id: food-08
  text: Peanuts grow under the ground, and they are cousins of peas and beans.
- id: food-09
  text: A pineapple plant can take two whole years to grow just one pineapple.
- id: food-10
  text: When you eat broccoli, you are munching hundreds of tiny flower buds.
- id: food-11
  text: Fresh cranberries bounce like little balls. Farmers bounce them to find the good ones!
- id: food-12
  text: Giant pumpkins grow so big that people hollow them out and paddle them like boats.
- id: food-13
  text: Some farmers in Japan grow watermelons inside boxes, so they come out square!
- id: food-14
  text: The cinnamon on your toast is made from the bark of a tree.
- id: food-15
  text: The holes in Swiss cheese are bubbles, made by tiny living things that give off gas.
- id: food-16
  text: Astronauts have grown lettuce in space and eaten it while floating.
- id: food-17
  text: A cucumber is crunchy, but it is almost all water. It is like a drink you can chew!
- id: food-18
  text: Every silky thread on an ear of corn leads to its very own kernel.
- id: food-19
  text: Real vanilla flavor comes from the seed pod of a climbing flower called an orchid.
- id: food-20
  text: Bananas grow in rows called hands, and each banana is called a finger.
