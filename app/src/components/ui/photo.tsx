import type { PhotoSize } from '@vitrine/domain/core/media';
import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';
import { pictureSource } from '@/hooks/media/picture_source';

interface Props {
  url: string;
  size?: PhotoSize;
  /** Its ThumbHash. */
  placeholder?: string;
  /** Leave it out where the text beside the photo says the same. */
  label?: string;
  /** Items are shown whole; only faces and covers are cropped. */
  fit?: 'contain' | 'cover';
  position?: 'top' | 'center' | 'bottom';
  /** Loads while it is out of sight. */
  eager?: boolean;
  style?: StyleProp<ImageStyle>;
}

export function Photo({
  url,
  size = 'thumb',
  placeholder,
  label = '',
  fit = 'contain',
  position,
  eager,
  style,
}: Props): ReactNode {
  const source = pictureSource(url, size);
  return (
    <Image
      source={source}
      recyclingKey={source.cacheKey ?? url}
      placeholder={placeholder ? { thumbhash: placeholder } : undefined}
      contentPosition={position}
      loading={eager ? 'eager' : 'lazy'}
      draggable={false}
      contentFit={fit}
      placeholderContentFit={fit}
      cachePolicy="memory-disk"
      accessibilityLabel={label}
      style={style}
    />
  );
}
