import { useState } from 'react';
import { ScrollView } from 'react-native';
import { defineStyles } from '../../../theme';
import { joinDetails } from '../../../utils/formatText';
import { Caption, Photo, PhotoViewer, Section, Text, Touchable } from '../../ui';

const toPhoto = ({ photoId, photoUrl, thumbnailUrl, title, note }) => ({
  id: photoId,
  url: photoUrl,
  thumbnailUrl,
  caption: joinDetails(title, note),
});

/** @param {{ portfolio: import('../../../generated/api-types').PortfolioItemDto[] }} props */
export function PortfolioSection({ portfolio }) {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState(null);
  const photos = portfolio.map(toPhoto);

  return (
    <Section title="Portfolio">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.items}
      >
        {portfolio.map(({ photoId, title, note }, index) => (
          <Touchable
            key={photoId}
            label={`View photo: ${title}`}
            onPress={() => setOpenIndex(index)}
            style={styles.item}
          >
            <Photo photo={photos[index]} style={styles.photo} />
            <Text weight="bold" numberOfLines={1}>
              {title}
            </Text>
            {Boolean(note) && <Caption numberOfLines={2}>{note}</Caption>}
          </Touchable>
        ))}
      </ScrollView>
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Section>
  );
}

const useStyles = defineStyles(({ radius, spacing }) => ({
  scroller: { marginHorizontal: -spacing.xl },
  items: { gap: spacing.md, paddingHorizontal: spacing.xl },
  item: { width: 240 },
  photo: { aspectRatio: 3 / 2, marginBottom: spacing.sm, borderRadius: radius.lg },
}));
