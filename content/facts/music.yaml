- id: music-01
  text: Every sound is a wiggle! Music wiggles the air, and the air wiggles a tiny drum inside your ear.
- id: music-02
  text: A piano has eighty-eight keys, and more than two hundred strings hiding inside.
- id: music-03
  text: If you uncurled a French horn, its tube would be about as long as two grown-ups lying head to toe.
- id: music-04
  text: Violin players make music by sliding hairs from a horse’s tail across the strings.
- id: music-05
  text: Mozart was making up his own music when he was just five years old.
- id: music-06
  text: People were already playing flutes when woolly mammoths walked the Earth.
- id: music-07
  text: An orchestra in Austria makes its instruments from vegetables, with carrot flutes and pumpkin drums.
- id: music-08
  text: Two astronauts once surprised everyone by playing Jingle Bells in space, with a harmonica and little bells.
- id: music-09
  text: Beethoven wrote some of his greatest music when he could hardly hear. He imagined the sounds in his head.
- id: music-10
  text: Some parrots dance to music, and bob their heads faster when the beat speeds up.
- id: music-11
  text: In Croatia, there are seaside steps with pipes inside, and the waves play music on them.
- id: music-12
  text: You sing with two little flaps in your throat, each about as long as your fingernail.
- id: music-13
  text: The talking drums of West Africa copy the ups and downs of speech, and can send messages between villages.
- id: music-14
  text: The biggest pipe organs have thousands of pipes, and players use both their hands and their feet.
- id: music-15
  text: Humpback whales sing long songs, and learn catchy new ones from each other.
- id: music-16
  text: In Norway, musicians play concerts on horns and drums carved out of ice.
- id: music-17
  text: The didgeridoo, from Australia, is a long, rumbling instrument made from a tree hollowed out by termites.
- id: music-18
  text: The octobass looks like a violin, but it is twice as tall as a grown-up!
- id: music-19
  text: Your singing sounds bigger in the bathroom, because your voice bounces off the hard, smooth walls.
- id: music-20
  text: A cave in Virginia has an instrument that plays songs by gently tapping rocks that hang like icicles.
