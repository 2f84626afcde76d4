import { TextField } from '../../components/form';
import { Screen, ScrollBody } from '../../components/layout';
import { CardPreview } from '../../components/owner/CardPreview';
import { PrivacyControls } from '../../components/owner/PrivacyControls';
import { PropertyLoader } from '../../components/owner/PropertyLoader';
import { UnsentChangesNotice } from '../../components/owner/PropertyNotices';
import { Button, Caption, Section } from '../../components/ui';
import { UpdatePropertyLimits } from '../../generated/api-limits';
import { useCardPreview } from '../../hooks/property/useCardPreview';
import { usePrivacyForm } from '../../hooks/property/usePrivacyForm';
import { useIsOnline } from '../../stores/connectionStore';
import { FreshCopyChoice } from './components/FreshCopyChoice';

const TITLE = 'Privacy';

function PrivacyForm({ propertyQuery }) {
  const { data: property, savedProperty = property } = propertyQuery;
  const isOnline = useIsOnline();
  const { form, settings, changeSettings, freshCopy, isBriefShown, submitForm } =
    usePrivacyForm(savedProperty);
  const { isPrivate, locationPrecision } = settings;
  const previewQuery = useCardPreview(property.id, { isPrivate, locationPrecision });
  // Unsent changes would reach the closed original instead of the copy.
  const isCopyBlocked = freshCopy.isSelected && property.outboxItems.length > 0;

  const footer = (
    <>
      {!isOnline && (
        <Caption align="center">
          Privacy changes need a connection. Nothing has changed yet.
        </Caption>
      )}
      <Button
        label="Save"
        isDisabled={!isOnline || isCopyBlocked}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={TITLE} query={propertyQuery} footer={footer}>
      <ScrollBody>
        {isBriefShown && (
          <Section
            title="Fix your brief first"
            description="Your new settings take effect once it’s fixed and saved."
          >
            <TextField
              form={form}
              name="brief"
              label="Brief"
              limits={UpdatePropertyLimits.brief}
              multiline
              autoFocus
            />
          </Section>
        )}
        <PrivacyControls settings={settings} onChange={changeSettings} />
        {freshCopy.isOffered && (
          <FreshCopyChoice isSelected={freshCopy.isSelected} onChange={freshCopy.setIsSelected} />
        )}
        {isCopyBlocked && (
          <UnsentChangesNotice
            property={property}
            waitingMessage="You can make the copy once everything is sent."
          />
        )}
        <CardPreview query={previewQuery} />
      </ScrollBody>
    </Screen>
  );
}

export const PropertyPrivacyScreen = ({ route }) => (
  <PropertyLoader propertyId={route.params.propertyId} title={TITLE}>
    {(propertyQuery) => <PrivacyForm propertyQuery={propertyQuery} />}
  </PropertyLoader>
);
