import { getScreen } from '../shared/Screens';

const query = new URLSearchParams(location.search);

export const SCREEN = getScreen(query.get('device') ?? undefined, query.has('landscape'));
export const LANGUAGE_TAGS = query.has('language') ? [query.get('language')] : navigator.languages;
export const INITIAL_URL = query.get('link');
export const ENGINE_HOST = `127.0.0.1:${query.get('engine') ?? process.env.EXPO_PUBLIC_ENGINE_PORT}`;
