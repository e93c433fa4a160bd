import { useRef, useState } from 'react';
import { FlatList } from 'react-native';

import { STICKER_SETS } from '../../../../catalog/rewards';
import { markStickerSeen } from '../../../../domain/stickerAlbum';
import { findOwnedSticker } from '../../../../domain/stickers';
import { useReduceMotion } from '../../../../hooks/useReduceMotion';
import { useSave } from '../../../../hooks/useSave';
import { useTabBarInset } from '../../../../hooks/useTabBarInset';
import { updateChildRecord } from '../../../../store/thunks/childRecords';
import { useAlbumLayout } from '../../hooks/useAlbumLayout';
import { SetIndex } from './SetIndex';
import { StickerDetail } from './StickerDetail';
import { StickerSet } from './StickerSet';

export function StickerAlbum({ record: { child, stickers: ownedStickers } }) {
  const save = useSave();
  const listRef = useRef(null);
  const [openedSticker, setOpenedSticker] = useState(null);
  const { indexHeight, setHeight } = useAlbumLayout();
  const isMotionReduced = useReduceMotion();
  const paddingBottom = useTabBarInset();

  function closeDetail() {
    setOpenedSticker(null);
    save(updateChildRecord(child.id, (record) => markStickerSeen(record, openedSticker.id)));
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={STICKER_SETS}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={3}
        getItemLayout={(_, index) => ({
          index,
          length: setHeight,
          offset: indexHeight + index * setHeight,
        })}
        ListHeaderComponent={
          <SetIndex
            ownedStickers={ownedStickers}
            height={indexHeight}
            onSelect={(index) =>
              listRef.current.scrollToIndex({ index, animated: !isMotionReduced })
            }
          />
        }
        renderItem={({ item }) => (
          <StickerSet set={item} ownedStickers={ownedStickers} onOpenSticker={setOpenedSticker} />
        )}
        contentContainerStyle={{ paddingBottom }}
      />
      {openedSticker && (
        <StickerDetail
          sticker={openedSticker}
          owned={findOwnedSticker(ownedStickers, openedSticker.id)}
          onClose={closeDetail}
        />
      )}
    </>
  );
}
