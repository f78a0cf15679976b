import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useCurrentUser } from '../contexts/AccountContext';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { usePushMessages } from '../hooks/usePushMessages';
import { DealerDashboardScreen } from '../screens/dashboard/DealerDashboard/DealerDashboardScreen';
import { RequesterDashboardScreen } from '../screens/dashboard/RequesterDashboard/RequesterDashboardScreen';
import { IncomingRequestsScreen } from '../screens/orders/IncomingRequests/IncomingRequestsScreen';
import { OrdersScreen } from '../screens/orders/Orders/OrdersScreen';
import { ProfileScreen } from '../screens/profile/Profile/ProfileScreen';
import { RewardsScreen } from '../screens/rewards/Rewards/RewardsScreen';
import { TierCelebration } from '../screens/rewards/TierCelebration/TierCelebration';
import { renderScreenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function RoleTabs() {
  const isDealer = useCurrentUser().role === 'dealer';
  const openRecord = useOpenRecord();
  usePushMessages(openRecord);

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen
          name="Home"
          component={isDealer ? DealerDashboardScreen : RequesterDashboardScreen}
        />
        {isDealer ? <Tab.Screen name="Requests" component={IncomingRequestsScreen} /> : null}
        <Tab.Screen name="Orders" component={OrdersScreen} />
        <Tab.Screen name="Rewards" component={RewardsScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <TierCelebration />
    </>
  );
}
