export { InboxButton } from './inbox-button';
export { askForPush } from './push-permission';
export { PushPrompt } from './push-prompt';
export { PushRegistration } from './push-registration';
export { TopicSwitches } from './topic-switches';
export { stopPushes } from './device-push';
