import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { NoAddress } from './src/components/NoAddress';
import { HAS_SAFE_ADDRESS } from './src/config';

registerRootComponent(HAS_SAFE_ADDRESS ? App : NoAddress);
