import type { Backend } from "./backend";
import { createEventApi, type EventApi } from "./event.api";
import { createFeedsApi, type FeedsApi } from "./feeds.api";
import { createHistoryApi, type HistoryApi } from "./history.api";
import { createLoginApi, type LoginApi } from "./login.api";
import { createUploadsApi, type UploadsApi } from "./uploads.api";

export interface Api {
  login: LoginApi;
  event: EventApi;
  history: HistoryApi;
  uploads: UploadsApi;
  feeds: FeedsApi;
}

export function createApi(backend: Backend): Api {
  return {
    login: createLoginApi(backend),
    event: createEventApi(backend),
    history: createHistoryApi(backend),
    uploads: createUploadsApi(backend),
    feeds: createFeedsApi(backend),
  };
}
