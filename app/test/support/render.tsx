import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { InputRoot } from '@/components/ui/forms/keyboard';
import { LayerHost } from '@/components/ui/overlays/layer';
import { QuestionDialog } from '@/components/ui/overlays/question_dialog';
import { setSession } from '@/hooks/accounts/use_session';

export const me = {
  id: '01900000-0000-7000-8000-000000000001',
  authId: 'auth',
  handle: 'mara_k',
  displayName: 'Mara',
  avatarUrl: null,
  bio: '',
  interests: ['comics', 'games', 'toys'],
  createdAt: '2027-01-01T00:00:00.000Z',
  role: 'user',
  payoutAccountId: null,
  payoutsEnabled: false,
  suspended: false,
  deletionRequested: false,
  indexable: false,
};

/**
 * Answers the app's HTTP calls from `{'GET /me': body}`. A function gets axios's request and may return
 * `refuse(…)`. A route that is not listed is unreachable. Returns the requests made.
 */
export function answerWith(routes) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const name = `${config.method.toUpperCase()} ${config.url}`;
    if (!(name in routes)) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const data = typeof routes[name] === 'function' ? await routes[name](config) : routes[name];
    if (data?.refusedWith)
      throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, {
        status: data.refusedWith,
        data: data.body,
      });
    return { status: 200, data, headers: {}, config };
  };
  return requests;
}

export const refuse = (refusedWith, body) => ({ refusedWith, body });

/** Renders one screen or component, signed in as `me`. */
export async function renderSignedIn(element, user = me) {
  await setSession('token', user);
  const Stack = createNativeStackNavigator();
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  return render(
    <InputRoot>
      <QueryClientProvider client={client}>
        <NavigationContainer>
          <LayerHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs">{() => element}</Stack.Screen>
            </Stack.Navigator>
            <QuestionDialog />
          </LayerHost>
        </NavigationContainer>
      </QueryClientProvider>
    </InputRoot>,
  );
}
