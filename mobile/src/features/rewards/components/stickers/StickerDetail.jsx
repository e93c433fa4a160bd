import { RarityTag } from '../../../../components/shared/RarityTag';
import { StickerArt } from '../../../../components/shared/StickerArt';
import { StickerFrame } from '../../../../components/shared/StickerFrame';
import { formatEarnedDate } from '../../formatEarnedDate';
import { RewardDialog } from '../RewardDialog';
import { EdgeProgress } from './EdgeProgress';

const MISSING_STICKER_TEXT = {
  title: 'Still hiding',
  message: 'Keep brushing to find this one!',
  promptId: 'reward-sticker-missing',
};

/** `owned` is undefined for a sticker that the child lacks. */
export function StickerDetail({ sticker, owned, onClose }) {
  const { id, name, rarity } = sticker;
  const count = owned?.count ?? 0;
  const text = owned
    ? {
        title: name,
        message: `Found ${formatEarnedDate(owned.firstAt)}`,
        promptId: `sticker-${id}`,
      }
    : MISSING_STICKER_TEXT;
  return (
    <RewardDialog
      {...text}
      onClose={onClose}
      renderPicture={(size) => (
        <StickerFrame
          rarity={rarity}
          count={count}
          edgeWidth={12}
          style={{ width: size, height: size }}
        >
          <StickerArt sticker={sticker} count={count} size={size * 0.8} />
        </StickerFrame>
      )}
    >
      <RarityTag rarity={rarity} />
      {owned && <EdgeProgress sticker={sticker} count={count} />}
    </RewardDialog>
  );
}
