declare module 'react-native-audio-api/lib/module/web-core/AudioContext.web' {
  export { AudioContext as default } from 'react-native-audio-api';
}
