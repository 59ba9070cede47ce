import type { SkImage } from '@shopify/react-native-skia';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { shareFile } from '../../platform/share-file';
import { Button, LoadingState, Notice, PAGE_MARGIN, SPACING, usePalette } from '../../ui';
import { describeCard, type CardContent } from './card-content';
import { CARD_HEIGHT_PX, CARD_WIDTH_PX, renderCard } from './render-card';
import { useCardFonts } from './use-card-fonts';

const CARD_ASPECT_RATIO = CARD_WIDTH_PX / CARD_HEIGHT_PX;

function CardImage({ image, description }: { image: SkImage; description: string }): ReactElement {
  const palette = usePalette();
  const source = useMemo(() => ({ uri: `data:image/png;base64,${image.encodeToBase64()}` }), [image]);
  const [width, setWidth] = useState(0);

  function fitImage({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setWidth(Math.min(layout.width, layout.height * CARD_ASPECT_RATIO));
  }
  return (
    <View onLayout={fitImage} style={styles.imageArea}>
      <View
        accessible
        role="img"
        aria-label={description}
        style={[styles.frame, { width, borderColor: palette.rule }]}
      >
        <Image aria-hidden source={source} style={styles.image} />
      </View>
    </View>
  );
}

/** Shows the rendered PNG itself, so the preview is exactly what is shared. */
export default function CardPreview({ content }: { content: CardContent }): ReactElement {
  const fontProvider = useCardFonts();
  const image = useMemo(() => fontProvider && renderCard(content, fontProvider), [content, fontProvider]);
  const share = useMutation({
    mutationFn: (card: SkImage) =>
      shareFile({ fileName: content.fileName, mimeType: 'image/png', bytes: card.encodeToBytes() }),
  });

  if (!image) return <LoadingState label="Drawing your card" />;
  return (
    <View style={styles.preview}>
      <CardImage image={image} description={describeCard(content)} />
      {share.isError && <Notice tone="error" message="The card could not be shared. Try again." />}
      <Button
        label="Share card"
        icon="share-variant-outline"
        loading={share.isPending}
        onPress={() => share.mutate(image)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md },
  imageArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { aspectRatio: CARD_ASPECT_RATIO, borderWidth: 1 },
  image: { width: '100%', height: '100%' },
});
