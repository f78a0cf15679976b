import { Image } from 'expo-image';

import angles from '../../assets/products/angles.svg';
import channels from '../../assets/products/channels.svg';
import girders from '../../assets/products/girders.svg';
import premiumBar from '../../assets/products/premium_bar.svg';
import rebar from '../../assets/products/rebar.svg';
import round from '../../assets/products/round.svg';
import square from '../../assets/products/square.svg';
import wires from '../../assets/products/wires.svg';
import { IconTile } from '../basics/IconTile';

const ARTWORK_BY_LINE = {
  angles,
  channels,
  girders,
  premium_bar: premiumBar,
  rebar,
  round,
  square,
  wires,
};

export function ProductArtwork({ productLine, size }) {
  return (
    <Image source={ARTWORK_BY_LINE[productLine]} alt="" style={{ width: size, height: size }} />
  );
}

export function ProductTile({ productLine }) {
  return (
    <IconTile>
      <ProductArtwork productLine={productLine} size={34} />
    </IconTile>
  );
}
