import { useState } from 'react';

import { Typography } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';
import { ModalSheet } from '@/components/organisms';

import licenceTexts from '@/assets/licenceTexts.json';

const LICENCES = [
  {
    credit:
      'The BlazeFace and Face Mesh models find a face and its features. Copyright Google LLC.',
    name: 'Apache License 2.0',
    paragraphs: licenceTexts.apache,
    work: 'MediaPipe face models',
  },
  {
    credit:
      'The model that tells faces apart. Davis King released its weights into the public domain; its training photos include research datasets. This copy comes from face-api.',
    name: 'Public domain; MIT License',
    paragraphs: licenceTexts.mit,
    work: 'dlib face recognition model',
  },
  {
    credit: 'The typeface of this app.',
    name: 'SIL Open Font License 1.1',
    paragraphs: licenceTexts.openFont,
    work: 'Montserrat',
  },
];

export function LicenceList() {
  const [openLicence, setOpenLicence] = useState<
    (typeof LICENCES)[number] | null
  >(null);
  return (
    <>
      <ListCard>
        {LICENCES.map((licence) => (
          <ListRow
            key={licence.work}
            onPress={() => setOpenLicence(licence)}
            subtitle={licence.name}
            title={licence.work}
          />
        ))}
      </ListCard>
      {openLicence && (
        <ModalSheet
          onClose={() => setOpenLicence(null)}
          title={openLicence.work}
        >
          <Typography>{openLicence.credit}</Typography>
          {openLicence.paragraphs.map((paragraph) => (
            <Typography key={paragraph} tone="mutedText" variant="caption">
              {paragraph}
            </Typography>
          ))}
        </ModalSheet>
      )}
    </>
  );
}
