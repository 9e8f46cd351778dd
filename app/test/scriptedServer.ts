import { AxiosError, type AxiosAdapter } from 'axios';

type Answer = (body: any) => [status: number, body: unknown];

/** By "METHOD path". A call with no answer here fails as if offline. */
export const answers: Record<string, Answer | undefined> = {};

const adapter: AxiosAdapter = async (config) => {
  const answer = answers[`${config.method?.toUpperCase()} ${config.url}`];
  if (!answer) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const [status, data] = answer(config.data && JSON.parse(config.data));
  const response = { config, status, statusText: '', headers: {}, data };
  if (status === 200) return response;
  throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
};

/** Use this module in place of api/connection, with `jest.mock`. */
export const connection = { baseUrl: '', adapter };

export const FREE_USER = {
  id: '7d1d3c1e-58a4-4b0e-9d55-0c7f0c1f6a11',
  displayName: 'Myrtle',
  createdAt: '2024-01-01T00:00:00.000Z',
  isPro: false,
  proExpiresAt: null,
  currentStreak: 0,
  bestStreak: 0,
};
