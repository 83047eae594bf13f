import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWrite } from "@/components/feedback/useWrite";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { navigateBack } from "@/components/navigation";
import { useActions, useAppState } from "@/state/hooks";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { DividedList } from "@/ui/Divider";
import { WelcomeIllustration } from "@/ui/illustrations/WelcomeIllustration";
import { RowContent } from "@/ui/ListRow";
import { Tile } from "@/ui/Tile";

/** The illustration takes the height that the text leaves, so that the disclaimer fits one screen. */
const TEXT_HEIGHT = 520;
const MIN_ILLUSTRATION_HEIGHT = 80;
const MAX_ILLUSTRATION_HEIGHT = 400;

export function DisclaimerScreen(): ReactNode {
  const hasAccepted = useAppState((state) => state.preferences.hasAcceptedDisclaimer);
  const { updatePreferences } = useActions();
  const runWrite = useWrite();
  const insets = useSafeAreaInsets();
  const illustrationHeight = Math.min(
    useWindowDimensions().height - insets.top - insets.bottom - TEXT_HEIGHT,
    MAX_ILLUSTRATION_HEIGHT,
  );

  function handleAccept(): void {
    if (hasAccepted) navigateBack();
    else void runWrite(() => updatePreferences({ hasAcceptedDisclaimer: true }));
  }

  const footer = (
    <>
      <AppText variant="caption" isCentered>
        No account. Waypost collects nothing about you.
      </AppText>
      <Button label="I understand" variant="primary" onPress={handleAccept} />
    </>
  );
  return (
    <ScreenLayout canGoBack={hasAccepted} footer={footer}>
      {illustrationHeight >= MIN_ILLUSTRATION_HEIGHT && (
        <WelcomeIllustration height={illustrationHeight} />
      )}
      <ScreenTitle
        title="Plan the route from A‑levels to university"
        subtitle="Three things to know before you use Waypost."
      />
      <Card>
        <DividedList>
          <RowContent
            title="No probabilities"
            subtitle="We show weak points, never your odds."
            leading={<Tile icon="scale" tone="purple" />}
          />
          <RowContent
            title="No promises"
            subtitle="Only a university can offer you a place."
            leading={<Tile icon="flag" tone="cyan" />}
          />
          <RowContent
            title="Check official sources"
            subtitle="UCAS, universities, boards and centres."
            leading={<Tile icon="book-open-check" tone="green" />}
          />
        </DividedList>
      </Card>
    </ScreenLayout>
  );
}
