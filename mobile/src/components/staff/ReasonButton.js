import { useState } from 'react';
import { Button, Sheet } from '../ui';
import { ReasonForm } from './ReasonForm';

/**
 * A button that asks for a reason in a sheet, then calls `onSubmit(reason)`.
 *
 * @param {{ prompt: import('../../constants/reasonPrompts').ReasonPrompt, subjectId: string,
 *   subjectName: string, notice?: object, onSubmit: (reason?: string) => Promise<void> }} props
 */
export function ReasonButton({ prompt, subjectId, subjectName, notice, onSubmit, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button
        label={prompt.buttonLabel}
        variant={prompt.isDestructive ? 'secondaryDanger' : 'secondary'}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={prompt.title}>
        <ReasonForm
          prompt={prompt}
          draftKey={`${subjectId}:${prompt.confirmLabel}`}
          subjectName={subjectName}
          notice={notice}
          onSubmit={(reason) => onSubmit(reason).then(closeSheet)}
        />
      </Sheet>
    </>
  );
}
