import { signIn, signOut } from "@/state/auth-store";
import { configureSecureStorage } from "@/state/secure-storage";
import { createUserStore } from "@/state/user-store";
import { createFakeSecureStore } from "@test/fake-adapters";

const createCounterStore = () => createUserStore("counter", { count: 0 });

beforeEach(async () => {
  jest.useFakeTimers();
  configureSecureStorage(createFakeSecureStore());
  await signIn({ token: "token-1", userId: "user-1" });
  await createCounterStore().saveState({ count: 1 });
});

it("restores a store that is created after sign-in", async () => {
  const { useStore } = createCounterStore();
  await jest.runAllTimersAsync();

  expect(useStore.getState()).toEqual({ count: 1 });
});

it("keeps a change that is made while the stored state loads", async () => {
  const { useStore, saveState } = createCounterStore();

  await saveState({ count: 2 });
  await jest.runAllTimersAsync();

  expect(useStore.getState()).toEqual({ count: 2 });
});

it("ignores a change after sign-out", async () => {
  await signOut();
  const { useStore, saveState } = createCounterStore();

  await saveState({ count: 2 });

  expect(useStore.getState()).toEqual({ count: 0 });
});

it("gives the next user the initial state", async () => {
  const { useStore, saveState } = createCounterStore();
  await saveState({ count: 2 });

  await signOut();
  await signIn({ token: "token-2", userId: "user-2" });

  expect(useStore.getState()).toEqual({ count: 0 });
});
