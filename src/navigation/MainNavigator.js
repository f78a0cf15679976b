import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetHost } from '../components';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch';
import { NotificationsScreen } from '../screens/dashboard/Notifications/NotificationsScreen';
import { ProjectDetailScreen } from '../screens/dashboard/ProjectDetail/ProjectDetailScreen';
import { ProjectListScreen } from '../screens/dashboard/ProjectList/ProjectListScreen';
import { WorkListScreen } from '../screens/dashboard/WorkList/WorkListScreen';
import { CapturePodScreen } from '../screens/delivery/CapturePod/CapturePodScreen';
import { FilteredOrdersScreen } from '../screens/orders/FilteredOrders/FilteredOrdersScreen';
import { NewRequestScreen } from '../screens/orders/NewRequest/NewRequestScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetail/OrderDetailScreen';
import { OrderSearchScreen } from '../screens/orders/OrderSearch/OrderSearchScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccount/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/profile/EditProfile/EditProfileScreen';
import { HelpScreen } from '../screens/profile/Help/HelpScreen';
import { RedeemScreen } from '../screens/rewards/Redeem/RedeemScreen';
import { RedemptionDetailScreen } from '../screens/rewards/RedemptionDetail/RedemptionDetailScreen';
import { RedemptionListScreen } from '../screens/rewards/RedemptionList/RedemptionListScreen';
import { RoleTabs } from './RoleTabs';
import { renderScreenLayout } from './screenLayout';

const Stack = createNativeStackNavigator();

/** A component of its own, so that its queries do not re-render the navigator. */
function BackgroundSync() {
  useLiveUpdates();
  useOfflinePrefetch();
  return null;
}

/** A push tap can change `orderId` in place. The key closes the previous order's sheet or photo. */
function OrderDetailRoute(props) {
  return <OrderDetailScreen key={props.route.params.orderId} {...props} />;
}

export function MainNavigator() {
  return (
    <SheetHost>
      <BackgroundSync />
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
          <Stack.Screen name="Tabs" component={RoleTabs} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="WorkList" component={WorkListScreen} />
          <Stack.Screen name="ProjectList" component={ProjectListScreen} />
          <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
          <Stack.Screen
            name="NewRequest"
            component={NewRequestScreen}
            // By default iOS 26 goes back on a swipe from anywhere, which competes with the map.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="FilteredOrders" component={FilteredOrdersScreen} />
          <Stack.Screen name="OrderSearch" component={OrderSearchScreen} />
          <Stack.Screen name="OrderDetail" component={OrderDetailRoute} />
          <Stack.Screen name="CapturePod" component={CapturePodScreen} />
          <Stack.Screen name="Redeem" component={RedeemScreen} />
          <Stack.Screen name="RedemptionList" component={RedemptionListScreen} />
          <Stack.Screen name="RedemptionDetail" component={RedemptionDetailScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </SheetHost>
  );
}
