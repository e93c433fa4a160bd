export const CONTACT_SECTION = {
  icon: 'email',
  title: 'Questions',
  paragraphs: [
    'The publisher’s name and contact details are on Brushwood’s page in the App Store or Google Play.',
  ],
};
