import axios, { AxiosError } from 'axios';

import { connectivity } from './fakes/@react-native-community/netinfo';

let answer = null;

/** Every call that the app has tried to make in this test, as `POST /sync/push`. */
export const attemptedCalls = [];

/** Until this is called, no server can be reached. */
export function answerCallsWith(handler) {
  answer = handler;
}

export function resetNetwork() {
  answer = null;
  attemptedCalls.length = 0;
}

axios.defaults.adapter = async (config) => {
  attemptedCalls.push(`${config.method.toUpperCase()} ${config.url}`);
  if (!answer || !connectivity.isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const response = { ...(await answer(config)), config };
  if (config.validateStatus(response.status)) return response;
  throw new AxiosError(`Status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
};
