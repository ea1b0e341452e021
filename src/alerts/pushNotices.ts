import type { WeatherAlert } from "@fairlead/core/api/alerts";
import { proxy, ref } from "valtio";
import { refreshAnswers } from "@/api/useAnswer";
import { logFailure } from "@/log";
import { showNotice } from "@/notice";
import type { PushGateway } from "@/services";

/** Alerts that came by push. They show even if the refresh that follows them fails. */
export const pushed = proxy<{ alerts: readonly WeatherAlert[] }>({ alerts: [] });

export function startPushNotices(gateway: PushGateway | null): () => void {
  pushed.alerts = [];
  gateway?.register().catch(logFailure("Registering for push"));
  const subscription = gateway?.onMessage((alert) => {
    pushed.alerts = ref([alert, ...pushed.alerts]);
    showNotice(alert.event);
    refreshAnswers("/alerts");
  });
  return () => subscription?.remove();
}
