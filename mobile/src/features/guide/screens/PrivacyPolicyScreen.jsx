import { DocumentScreen } from '../components/DocumentScreen';
import { CONTACT_SECTION } from '../contactSection';

// docs/privacy.md names the code and tests behind these statements. Change both together.
const SUMMARY = {
  imageKey: 'spots/privacy',
  title: 'Your child’s data stays on this device',
  message: 'No account, no ads, no analytics, no tracking.',
};

const SECTIONS = [
  {
    icon: 'cellphone-lock',
    title: 'What is saved here',
    paragraphs: [
      'Each child’s name, birth year, buddy, topics, brushing history, rewards, star goal and reminders. Also your settings, the free brushes used and the store’s proof of any purchase.',
      'We never receive a profile, and Brushwood leaves its data out of cloud backups. Reminders are scheduled by the device itself, and show your child’s name on its lock screen if you allow previews.',
    ],
  },
  {
    icon: 'mirror',
    tone: 'pink',
    title: 'The camera is only a mirror',
    paragraphs: [
      'If you allow it, the front camera shows a live picture while your child brushes. Nothing is recorded, analyzed, saved or sent.',
      'Brushwood has no access to the microphone, location, contacts, photos or advertising ID.',
    ],
  },
  {
    icon: 'receipt-text-check',
    tone: 'mint',
    title: 'If you buy the family unlock',
    paragraphs: [
      'Brushwood asks Apple or Google for prices and for your purchases. They take the payment under their own privacy policies. We never see your card.',
      'After you buy, and whenever it opens or reconnects, the app sends our server three things: whether this is an Apple or Android device, which product you bought, and the store’s proof of purchase. Apple’s proof includes the price and store country. Google’s proof is sent back to Google to confirm it. The stores also tell our server about renewals and refunds.',
      'The server keeps one-way fingerprints (hashes) of the purchase and of those messages, with the purchase’s status and dates. It keeps them indefinitely, to recognize a restored or refunded purchase.',
      'Like any server it sees your IP address in order to answer, but it doesn’t log or keep it. It gets nothing about your child. If you buy nothing, the app never contacts it.',
    ],
  },
  {
    icon: 'account-child',
    tone: 'sky',
    title: 'Children’s privacy',
    paragraphs: [
      'Brushwood is designed around the US Children’s Online Privacy Protection Act (COPPA). We collect no personal information from children, so there is none to share or sell. Purchases, settings and permission requests are behind the grown-up question.',
    ],
  },
  {
    icon: 'broom',
    tone: 'gold',
    title: 'Changing or erasing it',
    paragraphs: [
      'Review, edit or delete a profile under Children. Erase all data, under Settings, removes everything from this device. So does uninstalling the app.',
    ],
  },
  CONTACT_SECTION,
];

export function PrivacyPolicyScreen() {
  return <DocumentScreen title="Privacy policy" summary={SUMMARY} sections={SECTIONS} />;
}
