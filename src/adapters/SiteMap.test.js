import { fireEvent, render, screen } from '@testing-library/react-native';

import { SiteMap } from './SiteMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const SITE_PIN = { lat: 26.45, lng: 80.33 };
const VIEWPORT = { center: SITE_PIN, spanDegrees: 0.008 };

function listProps(type) {
  return screen.root.findAllByType(type).map(({ props }) => props);
}

test('the map starts at the viewport', () => {
  render(<SiteMap viewport={VIEWPORT} />);

  expect(screen.root).toHaveProp('initialRegion', {
    latitude: 26.45,
    longitude: 80.33,
    latitudeDelta: 0.008,
    longitudeDelta: 0.008,
  });
});

test('the site and the delivery each have a marker', () => {
  render(
    <SiteMap viewport={VIEWPORT} sitePin={SITE_PIN} deliveryPin={{ lat: 26.46, lng: 80.34 }} />,
  );

  expect(listProps('Marker')).toMatchObject([
    { coordinate: { latitude: 26.45, longitude: 80.33 } },
    { coordinate: { latitude: 26.46, longitude: 80.34 } },
  ]);
});

test('the verification circle surrounds the site', () => {
  render(<SiteMap viewport={VIEWPORT} sitePin={SITE_PIN} radiusM={300} />);

  expect(listProps('Circle')).toMatchObject([
    { center: { latitude: 26.45, longitude: 80.33 }, radius: 300 },
  ]);
});

test('a map without onViewportChange cannot be moved', () => {
  render(<SiteMap viewport={VIEWPORT} />);

  expect(screen.root.props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

test('moving the map reports its new viewport', () => {
  const onViewportChange = jest.fn();
  render(<SiteMap viewport={VIEWPORT} onViewportChange={onViewportChange} />);

  fireEvent(screen.root, 'regionChangeComplete', {
    latitude: 26.5,
    longitude: 80.4,
    longitudeDelta: 0.01,
  });

  expect(onViewportChange).toHaveBeenCalledWith({
    center: { lat: 26.5, lng: 80.4 },
    spanDegrees: 0.01,
  });
});
