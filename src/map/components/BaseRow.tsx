import type { ProviderBase } from "@fairlead/core/api/bases";
import { formatPhone } from "@fairlead/core/phone";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LargeNumber } from "@/help/components/LargeNumber";
import { usePhoneLink } from "@/help/hooks/usePhoneLink";
import { telLink } from "@/help/phoneLinks";
import { useGoodFix } from "@/position/boat";
import { useIsNarrow } from "@/theme/metrics";
import { ActionButton } from "@/ui/buttons";
import { Row } from "@/ui/Row";
import { useUnits } from "@/ui/useUnits";

export function BaseRow({ base }: { base: ProviderBase }): ReactNode {
  const dialer = usePhoneLink();
  const isNarrow = useIsNarrow();
  const call = (
    <ActionButton
      icon={isNarrow ? undefined : "call"}
      label="Call"
      spokenLabel={`Call ${base.name}`}
      onPress={() => dialer.open(telLink(base.phone))}
    />
  );
  return (
    <View style={{ paddingVertical: 4 }}>
      <Row title={base.name} detail={<BaseDetail base={base} />} trailing={call} />
      {dialer.didNotOpen && <LargeNumber lead="This base's number" phone={base.phone} />}
    </View>
  );
}

function BaseDetail({ base }: { base: ProviderBase }): ReactNode {
  const fix = useGoodFix();
  const units = useUnits();
  return `${fix ? units.way(fix, base) : base.region}\n${formatPhone(base.phone)}`.trim();
}
