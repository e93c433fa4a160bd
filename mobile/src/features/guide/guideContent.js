// docs/dental-review.md lists each statement beside its source. Change both together.

export const AGE_BANDS = [
  {
    label: 'Under 3',
    lastAge: 2,
    tips: [
      {
        imageKey: 'spots/paste-smear',
        title: 'A smear, like a grain of rice',
        text: 'Use fluoride toothpaste. Advice differs before age 2, so ask your dentist. (ADA, CDC)',
      },
      {
        imageKey: 'spots/helper',
        title: 'You do the brushing',
        text: 'Start with the first tooth, and book a first dental visit then too. (NHS)',
      },
    ],
  },
  {
    label: '3 to 6',
    lastAge: 6,
    tips: [
      {
        imageKey: 'spots/paste-pea',
        title: 'A pea-sized amount',
        text: 'Use fluoride toothpaste, and don’t let your child eat or lick it. (CDC, NHS)',
      },
      {
        imageKey: 'spots/helper',
        title: 'Brush together',
        text: 'Brush for them or help them until they are at least 7. (NHS)',
      },
    ],
  },
  {
    label: '7 and up',
    lastAge: Infinity,
    tips: [
      {
        imageKey: 'spots/paste-pea',
        title: 'Keep using fluoride',
        text: 'Fluoride toothpaste helps protect teeth from decay at this age too. (NHS)',
      },
      {
        imageKey: 'spots/grown-up',
        title: 'Let them lead, and watch',
        text: 'Check that they reach every tooth and keep going for two minutes. (NHS)',
      },
    ],
  },
];

export const GENERAL_TIPS = [
  {
    imageKey: 'spots/guide-twice',
    title: 'Two minutes, twice a day',
    text: 'Make one of them the last thing at night. (ADA, NHS)',
  },
  {
    imageKey: 'spots/guide-angle',
    title: 'Soft brush, gentle strokes',
    text: 'Tilt it 45 degrees to the gums. Use short strokes on the outer, inner and chewing surfaces. (ADA)',
  },
  {
    imageKey: 'spots/spit',
    title: 'Spit, don’t rinse',
    text: 'Water washes the fluoride away. (NHS)',
  },
  {
    imageKey: 'spots/guide-new-brush',
    title: 'A new brush each season',
    text: 'Replace it every 3 to 4 months, or sooner if the bristles fray. (ADA)',
  },
];

export const GUIDE_NOTES = [
  {
    icon: 'timer-sand',
    tone: 'gold',
    title: 'Building up to two minutes',
    paragraphs: [
      'On Auto, brushing starts at one minute and grows with each level. To start at two minutes, set Brushing time in your child’s profile.',
    ],
  },
  {
    icon: 'book-open-variant',
    title: 'Sources',
    paragraphs: [
      'This guide summarizes advice from the American Dental Association (ADA), the US Centers for Disease Control and Prevention (CDC) and the UK’s National Health Service (NHS).',
      'They have not endorsed Brushwood, and no dentist has reviewed it. Your own dentist’s advice comes first.',
    ],
  },
];
