import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { STICKER_SETS } from '../../../../catalog/rewards';
import { ContentColumn } from '../../../../components/shared/ContentColumn';
import { StickerHint } from '../../../../components/shared/StickerHint';
import { markStickerSeen } from '../../../../domain/stickerAlbum';
import { findOwnedSticker } from '../../../../domain/stickers';
import { useMeasuredSize } from '../../../../hooks/useMeasuredSize';
import { useReduceMotion } from '../../../../hooks/useReduceMotion';
import { useSave } from '../../../../hooks/useSave';
import { useTabBarInset } from '../../../../hooks/useTabBarInset';
import { updateChildRecord } from '../../../../store/thunks/childRecords';
import { spacing } from '../../../../theme';
import { useAlbumLayout } from '../../hooks/useAlbumLayout';
import { SetIndex } from './SetIndex';
import { StickerDetail } from './StickerDetail';
import { StickerSet } from './StickerSet';

export function StickerAlbum({ record: { child, stickers: ownedStickers } }) {
  const save = useSave();
  const listRef = useRef(null);
  const [openedSticker, setOpenedSticker] = useState(null);
  const [headerSize, handleHeaderLayout] = useMeasuredSize();
  const { setHeight } = useAlbumLayout();
  const isMotionReduced = useReduceMotion();
  const paddingBottom = useTabBarInset();

  function scrollToSet(index) {
    listRef.current.scrollToIndex({ index, animated: !isMotionReduced });
  }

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
          offset: headerSize.height + index * setHeight,
        })}
        ListHeaderComponent={
          <View onLayout={handleHeaderLayout} style={styles.header}>
            {ownedStickers.length === 0 ? (
              <ContentColumn>
                <StickerHint title="Your first sticker is waiting!" />
              </ContentColumn>
            ) : (
              <SetIndex ownedStickers={ownedStickers} onSelect={scrollToSet} />
            )}
          </View>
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

const styles = StyleSheet.create({
  header: { paddingTop: spacing.ms },
});
