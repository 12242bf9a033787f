import type { ReactElement } from 'react';

import appConfig from '../../app.json';
import { AppText } from '../components/ui/AppText';
import { Card } from '../components/ui/Card';
import { InfoRow } from '../components/ui/InfoRow';
import { Introduction } from '../components/ui/Introduction';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionLabel } from '../components/ui/SectionLabel';
import { APP_NAME, TAX_TABLE_CREDIT } from '../constants/labels';

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Privacy and about" />}>
      <Introduction
        hasLogo
        title={APP_NAME}
        message={`Know your paycheck before payday.\nVersion ${appConfig.expo.version}`}
      />
      <SectionLabel>Privacy</SectionLabel>
      <Card>
        <InfoRow
          icon="cellphone-lock"
          title="Everything stays on this phone"
          description="There’s no account, no ads and no tracking. Shiftworth never uses the internet and asks for no permissions."
        />
        <InfoRow
          icon="content-save-outline"
          title="Backups are yours to make"
          description="Your data isn’t in your phone’s cloud backup. Save a backup file before you change phones or remove the app."
        />
        <InfoRow
          icon="lock-outline"
          title="The app lock guards the screen"
          description="Encryption comes from your phone, so give your phone a passcode too."
        />
      </Card>
      <SectionLabel>About the figures</SectionLabel>
      <Card>
        <InfoRow
          icon="calculator-variant-outline"
          title="Every figure is an estimate"
          description="Shiftworth follows the formulas employers use to withhold tax. Your real paycheck can differ, and this isn’t tax advice."
        />
      </Card>
      <SectionLabel>Credits</SectionLabel>
      <Card>
        <AppText variant="secondary" selectable>
          {TAX_TABLE_CREDIT}
        </AppText>
        <AppText variant="secondary">
          The Inter typeface is used under the SIL Open Font License 1.1, and Material Design Icons
          under the Apache License 2.0.
        </AppText>
      </Card>
    </Screen>
  );
}
