import { AppState } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { openOutput } from './output';

test('the session plays through the silent switch and mixes with other apps', () => {
  AudioManager.setAudioSessionOptions = jest.fn();
  openOutput(() => {});
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosCategory: 'playback', iosOptions: ['mixWithOthers'] }),
  );
});

test('the output stops in the background and starts again on return', () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const onStop = jest.fn();
  const context = openOutput(onStop);
  const [, change] = listen.mock.lastCall;

  change('inactive');
  expect(onStop).not.toHaveBeenCalled();
  change('background');
  expect(onStop).toHaveBeenCalledTimes(1);
  expect(context.state).toBe('suspended');
  change('active');
  expect(context.state).toBe('running');
});
