import { registerRootComponent } from 'expo';
import { App } from './App';
// The system may start the app for one of these tasks alone, so they are defined before any screen.
import './src/runtime/gps-task';
import './src/runtime/safety-net';

registerRootComponent(App);
