import { createImages } from '../../shared/createImages.jsx';
import { MirrorSpot, NoSessionsSpot, PausedSpot, QuitSpot, SpitSpot } from './brushingSpots.jsx';
import { GoalSpot, GrownUpSpot, HelperSpot, NoChildrenSpot } from './familySpots.jsx';
import { PaywallSpot, UnlockedSpot } from './gateSpots.jsx';
import { GuideAngleSpot, GuideNewBrushSpot, GuideTwiceSpot } from './guideSpots.jsx';
import { PastePeaSpot, PasteSmearSpot } from './pasteSpots.jsx';
import { EraseSpot, PrivacySpot, RemindersSpot } from './settingsSpots.jsx';
import { OfflineSpot, RecoverySpot, SaveFailedSpot, WaitingSpot } from './statusSpots.jsx';

export const images = createImages(
  {
    'grown-up': GrownUpSpot,
    helper: HelperSpot,
    'no-children': NoChildrenSpot,
    goal: GoalSpot,
    mirror: MirrorSpot,
    paused: PausedSpot,
    quit: QuitSpot,
    spit: SpitSpot,
    'no-sessions': NoSessionsSpot,
    'save-failed': SaveFailedSpot,
    recovery: RecoverySpot,
    offline: OfflineSpot,
    waiting: WaitingSpot,
    reminders: RemindersSpot,
    privacy: PrivacySpot,
    erase: EraseSpot,
    paywall: PaywallSpot,
    unlocked: UnlockedSpot,
    'paste-smear': PasteSmearSpot,
    'paste-pea': PastePeaSpot,
    'guide-angle': GuideAngleSpot,
    'guide-twice': GuideTwiceSpot,
    'guide-new-brush': GuideNewBrushSpot,
  },
  { width: 640, height: 480 },
);
