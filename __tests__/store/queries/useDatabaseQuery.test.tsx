import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useDatabaseQuery, type Query } from '../../../src/store/queries/useDatabaseQuery';
import { ServicesContext } from '../../../src/store/ServicesContext';
import { createTestPhone } from '../../support/createTestPhone';
import { flushApp } from '../../support/renderApp';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

async function renderQuery(loader: () => Promise<number>) {
  const { services } = await createTestPhone();
  const navigationRef = createNavigationContainerRef();
  const queries: Query<number>[] = [];
  function QueryScreen() {
    queries.push(useDatabaseQuery(loader));
    return null;
  }
  render(
    <ServicesContext value={services}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={QueryScreen} />
          <Stack.Screen name="Goals" component={EmptyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  await flushApp();
  const write = async () => {
    await act(() => services.database.write(async () => {}));
    await flushApp();
  };
  return { services, navigationRef, queries, write };
}

/** Returns a loader whose data is the number of times it has run. */
function createCountingLoader() {
  let loadCount = 0;
  return async () => (loadCount += 1);
}

it('reloads after a write without returning to the loading state', async () => {
  const { queries, write } = await renderQuery(createCountingLoader());

  await write();

  expect(queries.slice(-2)).toEqual([
    { state: 'ready', data: 1 },
    { state: 'ready', data: 2 },
  ]);
});

it('reloads once on focus for the writes made behind another screen', async () => {
  const { navigationRef, queries, write } = await renderQuery(createCountingLoader());
  act(() => navigationRef.navigate('Goals'));
  await write();
  await write();

  act(() => navigationRef.goBack());
  await flushApp();

  expect(queries.at(-1)).toEqual({ state: 'ready', data: 2 });
});

it('reloads once on return for the writes made in the background', async () => {
  const { services, queries, write } = await renderQuery(createCountingLoader());
  services.appLifecycle.setForeground(false);
  await write();
  await write();

  services.appLifecycle.setForeground(true);
  await flushApp();

  expect(queries.at(-1)).toEqual({ state: 'ready', data: 2 });
});

it('loads again on retry after an error', async () => {
  const loader = jest.fn().mockRejectedValueOnce(new Error('Failed.')).mockResolvedValue(7);
  const { queries } = await renderQuery(loader);

  act((queries.at(-1) as Extract<Query<number>, { state: 'error' }>).retry);
  await flushApp();

  expect(queries.at(-1)).toEqual({ state: 'ready', data: 7 });
});
