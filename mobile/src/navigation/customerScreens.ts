// One lazily loaded group: every screen that needs forms and validation, and their neighbours.
export { AccountScreen } from '../screens/Account';
export { AddressesScreen } from '../screens/Addresses';
export { CartScreen } from '../screens/Cart';
export { CheckoutScreen } from '../screens/Checkout';
export { HelpScreen } from '../screens/Help';
export { OrderConfirmationScreen } from '../screens/OrderConfirmation';
export { OrdersScreen } from '../screens/Orders';
export { PointsScreen } from '../screens/Points';
export { SignInGate, SignInScreen, SignUpScreen } from '../screens/SignIn';
