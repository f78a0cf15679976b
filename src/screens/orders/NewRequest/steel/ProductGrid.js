import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FittedText, ProductArtwork, Touchable } from '../../../../components';
import { useProducts } from '../../../../contexts/AccountContext';
import { styles } from '../styles';

export function ProductGrid({ selectedId, onSelect }) {
  const { t } = useTranslation();
  const activeProducts = useProducts().filter(({ active }) => active);
  return (
    <View role="radiogroup" aria-label={t('fields.product')} style={styles.productGrid}>
      {activeProducts.map(({ id, line }) => (
        <View key={id} style={styles.productCell}>
          <Touchable
            role="radio"
            aria-checked={id === selectedId}
            style={[styles.product, id === selectedId && styles.selectedProduct]}
            onPress={() => onSelect(id)}
          >
            <ProductArtwork productLine={line} size={44} />
            <FittedText variant="captionMedium">{t(`newRequest.productLabels.${line}`)}</FittedText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
