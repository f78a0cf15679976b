import { ConnectionBanner, QueryPlaceholder, Screen, ScrollContent } from '../../../components';
import { BrandHero } from '../BrandHero';

export function AccountLoadingScreen({ query }) {
  return (
    <Screen hasHero>
      <ConnectionBanner />
      <ScrollContent hero={<BrandHero />}>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    </Screen>
  );
}
