import { Tag } from '../../../../components/shared/Tag';
import { describeBadgeProgress, describeBadgeRule } from '../../../../domain/rewardText';
import { colors } from '../../../../theme';
import { formatEarnedDate } from '../../formatEarnedDate';
import { RewardDialog } from '../RewardDialog';
import { BadgeArt } from './BadgeArt';
import { BadgeProgress } from './BadgeProgress';

export function BadgeDetail({ badge, earned, progress, onClose }) {
  return (
    <RewardDialog
      title={badge.name}
      message={describeBadgeRule(badge.rule)}
      promptId={earned ? `badge-${badge.id}` : 'reward-badge-missing'}
      renderPicture={(size) => <BadgeArt badge={badge} isEarned={Boolean(earned)} size={size} />}
      onClose={onClose}
    >
      {earned ? (
        <Tag
          icon="check-bold"
          label={`Earned ${formatEarnedDate(earned.earnedAt)}`}
          color={colors.mintDark}
          backgroundColor={colors.mintTint}
        />
      ) : (
        <BadgeProgress progress={progress} label={describeBadgeProgress(badge.rule, progress)} />
      )}
    </RewardDialog>
  );
}
