import AsyncStorage from "@react-native-async-storage/async-storage";

import { cacheJob } from "@/api/jobs";
import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { restoreAuth, signIn, signOut, useAuthStore } from "@/state/auth-store";
import { saveJobPin } from "@/state/job-pin-store";
import { startRequestDraft, useRequestDraftStore } from "@/state/request-draft-store";
import { setPassedStopCount } from "@/state/ride-progress-store";
import { setRole, useRoleStore } from "@/state/role-store";
import { configureSecureStorage } from "@/state/secure-storage";
import { buildJob, buildUser, ELLAURI_350 } from "@test/factories";
import { createFakeSecureStore } from "@test/fake-adapters";
import { terminateApp } from "@test/terminate-app";

const SESSION = { token: "token-1", userId: "user-1" };
let secureStore;

beforeEach(async () => {
  secureStore = createFakeSecureStore();
  configureSecureStorage(secureStore);
  await signIn(SESSION);
});

describe("restoreAuth", () => {
  it("restores the session after a restart", async () => {
    await terminateApp();

    await restoreAuth();

    expect(useAuthStore.getState()).toEqual({ status: "signedIn", ...SESSION });
  });

  it("restores the user's role", async () => {
    setRole("provider");
    await terminateApp();

    await restoreAuth();

    expect(useRoleStore.getState().role).toBe("provider");
  });

  it("restores the session after a read that failed on a locked phone", async () => {
    await terminateApp();
    jest.spyOn(secureStore, "getItem").mockRejectedValueOnce(new Error("Keychain is locked"));

    await restoreAuth();
    await restoreAuth();

    expect(useAuthStore.getState().status).toBe("signedIn");
  });
});

describe("signOut", () => {
  it("deletes the token and the PINs from the secure store", async () => {
    await saveJobPin({ jobId: "job-1", pin: "4821", pinVersion: 1 });

    await signOut();

    expect(secureStore.items.size).toBe(0);
  });

  it("leaves nothing in AsyncStorage", async () => {
    setRole("provider");
    setPassedStopCount("job-1", 1);

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it("clears the query cache", async () => {
    queryClient.setQueryData(queryKeys.me, buildUser());

    await signOut();

    expect(queryClient.getQueryData(queryKeys.me)).toBeUndefined();
  });

  it("clears the request draft", async () => {
    startRequestDraft({ dropoff: ELLAURI_350 });

    await signOut();

    expect(useRequestDraftStore.getState().dropoff).toBeNull();
  });
});

describe("a job that arrives after sign-out", () => {
  const job = buildJob({ pin: "4821" });

  beforeEach(async () => {
    await signOut();
    await cacheJob(job);
  });

  it("is not cached", () => {
    expect(queryClient.getQueryData(queryKeys.job(job.id))).toBeUndefined();
  });

  it("leaves no PIN in the secure store", () => {
    expect(secureStore.items.size).toBe(0);
  });
});
