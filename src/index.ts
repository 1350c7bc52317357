import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './shell/App';
import { OnceShown } from './shell/OnceShown';

registerRootComponent(() => createElement(OnceShown, null, createElement(App)));
