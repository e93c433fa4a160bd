import { FREE_SESSION_COUNT } from '../../../domain/trial';
import { DocumentScreen } from '../components/DocumentScreen';
import { CONTACT_SECTION } from '../contactSection';

const SECTIONS = [
  {
    icon: 'home-heart',
    tone: 'pink',
    title: 'Using Brushwood',
    paragraphs: [
      'Brushwood is for your family’s personal use, set up and supervised by an adult. Please don’t copy or resell its stories, songs or pictures.',
      'Your store’s terms also apply: Apple’s Licensed Application End User License Agreement, or the Google Play Terms of Service.',
    ],
  },
  {
    icon: 'lock-open-variant',
    tone: 'mint',
    title: 'Free brushes and the unlock',
    paragraphs: [
      `Your family’s first ${FREE_SESSION_COUNT} finished brushes are free. After that, a one-time purchase or a yearly plan gives every child on this device unlimited brushing. Rewards that were already earned stay open either way.`,
      'The price is shown before you buy, and is charged to your store account. Restore purchases brings it back on a device with the same account. Apple or Google handles refunds.',
    ],
  },
  {
    icon: 'calendar-sync',
    tone: 'sky',
    title: 'The yearly plan renews',
    paragraphs: [
      'It renews each year unless you cancel at least 24 hours before the year ends. Cancel in your store account’s subscriptions, and you keep access until the paid year is over.',
      'Erasing data or uninstalling the app does not cancel it.',
    ],
  },
  {
    icon: 'tooth',
    tone: 'gold',
    title: 'Not dental advice',
    paragraphs: [
      'Brushwood encourages a habit. It can’t tell how well teeth were brushed, and it doesn’t replace a dentist. Stay with young children while they brush, and keep the device away from water.',
    ],
  },
  {
    icon: 'cellphone',
    title: 'Progress lives on this device',
    paragraphs: [
      'We have no copy of it, so we can’t recover it if the device is lost or the app is removed.',
      'The app is provided as is, as far as the law allows. Nothing here limits your rights as a consumer.',
    ],
  },
  CONTACT_SECTION,
];

export function TermsScreen() {
  return <DocumentScreen title="Terms" sections={SECTIONS} />;
}
