import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentColumn } from '../../../../components/shared/ContentColumn';
import { getSetProgress, listSetStickers } from '../../../../domain/stickerAlbum';
import { findOwnedSticker } from '../../../../domain/stickers';
import { TILE_GAP, useAlbumLayout } from '../../hooks/useAlbumLayout';
import { CollectionHeading } from '../CollectionHeading';
import { SetStatus } from './SetStatus';
import { StickerTile } from './StickerTile';

export const StickerSet = memo(function StickerSet({ set, ownedStickers, onOpenSticker }) {
  const layout = useAlbumLayout();
  const progress = getSetProgress(ownedStickers, set.id);
  return (
    <ContentColumn style={{ height: layout.setHeight }}>
      <CollectionHeading title={set.name} progress={progress} />
      <View style={styles.tiles}>
        {listSetStickers(set.id).map((sticker) => (
          <StickerTile
            key={sticker.id}
            sticker={sticker}
            owned={findOwnedSticker(ownedStickers, sticker.id)}
            layout={layout}
            onPress={() => onOpenSticker(sticker)}
          />
        ))}
        <SetStatus progress={progress} layout={layout} />
      </View>
    </ContentColumn>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
