import { useOrderTexts } from '../../hooks/useOrderTexts';
import { formatQuantity } from '../../utils/quantity';
import { AppText } from '../basics/AppText';
import { DividedCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { ProductTile } from './ProductArtwork';

/** @param {{lines: {productLine: string, spec?: string, quantityKg: number}[]}} props */
export function OrderLinesCard({ lines }) {
  const { describeProduct } = useOrderTexts();
  return (
    <DividedCard>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          leading={<ProductTile productLine={line.productLine} />}
          title={describeProduct(line)}
          trailing={<AppText variant="bodyStrong">{formatQuantity(line.quantityKg)}</AppText>}
        />
      ))}
    </DividedCard>
  );
}
