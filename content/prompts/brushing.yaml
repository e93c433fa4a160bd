ask-a-grown-up: Ask a grown-up.
who-is-brushing: Who is brushing?
home-ready: Ready to brush?
home-done: Your teeth are sparkling!
home-goodnight: Good night. Sweet dreams.
choose-mode: What shall we do while we brush?
choose-story: Story time! Pick a story.
choose-song: Sing along! Pick a song.
mode-facts: Fun facts!
mode-fun: Jokes and riddles!
mirror-offer: Do you want a magic mirror? Ask a grown-up.
ready-smear-assisted: Get your grown-up! Use a tiny smear of toothpaste, like a grain of rice.
ready-pea-assisted: Get your grown-up! Use a blob of toothpaste the size of a pea.
ready-pea: Get your toothbrush! Use a blob of toothpaste the size of a pea.
count-3: Three!
count-2: Two!
count-1: One!
quit-question: Keep brushing? Tap the big purple button.
book-end: The end. Sweet dreams.
