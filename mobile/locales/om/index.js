import areas from './areas.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import connections from './connections.json';
import errors from './errors.json';
import format from './format.json';
import matching from './matching.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import posts from './posts.json';
import profile from './profile.json';
import reviews from './reviews.json';
import safety from './safety.json';
import services from './services.json';
import settings from './settings.json';
import ui from './ui.json';
import verification from './verification.json';

export default {
  areas,
  auth,
  chat,
  common,
  connections,
  errors,
  format,
  matching,
  navigation,
  notifications,
  posts,
  profile,
  reviews,
  safety,
  services,
  settings,
  ui,
  verification,
};
