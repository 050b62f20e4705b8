import { defineCatalog } from '../define-catalog';

export const backupCatalog = defineCatalog({
  en: {
    title: 'Backup and restore',
    heading: 'Keep a copy in one file',
    introduction:
      'Your writing is only on this device, not in your iCloud or Google backup. Only a backup file can move it to a new phone.',
    create: {
      title: 'Make a backup file',
      included: 'Holds every piece and work, learning records and settings',
      excluded: 'Leaves out revision history, Trash and ad removal',
      unencrypted: 'Not encrypted: anyone with the file can read it',
      save: 'Save to a folder',
      share: 'Share the file',
      lastSaved: 'Last saved to a folder: {{date}}',
      neverSaved: 'Not saved to a folder yet',
      outcome: {
        saved: 'The backup file is saved.',
        'share-sheet-closed':
          'The app cannot tell whether the file was sent. Check that it arrived.',
        'too-large':
          'No file was made: it would be over 100 MB, which cannot be restored. Export and delete some works first.',
        failed: 'The backup failed. Free some storage and try again.',
      },
    },
    restore: {
      title: 'Restore from a file',
      description:
        'Nothing on this device is deleted. Where a piece differs, the newer text stays and the older goes to its revision history.',
      chooseFile: 'Choose a backup file',
      previewTitle: 'In this backup',
      createdAt: 'Created',
      workCount: 'Works',
      finishedCount: 'Finished pieces',
      draftCount: 'Drafts',
      attemptCount: 'Drill attempts',
      goalDayCount: 'Days you met your goal',
      settingsNote: 'Your settings change to those in the backup.',
      confirm: 'Restore',
      writeFailed: 'The restore failed. Free some storage and try again. Nothing changed.',
      failure: {
        'too-large': 'This file is over 100 MB, so it was not read. Nothing changed.',
        foreign: 'This is not a backup file from this app. Nothing changed.',
        truncated:
          'This backup file is cut off or damaged. Copy it to this phone again. Nothing changed.',
        'newer-version':
          'A newer version of the app made this backup. Update the app first. Nothing changed.',
        invalid:
          'Some records in this backup are missing or altered. Try another backup file. Nothing changed.',
        unreadable:
          'The file could not be read. Download it to this phone and choose it again. Nothing changed.',
      },
    },
    summary: {
      title: 'Restored',
      added: 'Added',
      replaced: 'Updated from the backup',
      kept: 'Newer on this device',
      identical: 'Already the same',
      note: 'Your learning records and settings are restored too.',
      conflictNote: 'Where a piece differed, the older text is in its revision history.',
      open: 'See my writing',
    },
    newPhone: {
      link: 'Restore from a backup',
      title: 'Restore',
      heading: 'Changed phones?',
      introduction:
        'On the old phone, open Settings, then Backup and restore. Send the backup file to this phone and choose it here.',
    },
  },
  ko: {
    title: '백업과 복원',
    heading: '파일 하나에 담아 둬요',
    introduction: '원고는 iCloud나 Google에 백업되지 않아요.\n새 휴대폰에는 백업 파일로만 옮겨요.',
    create: {
      title: '백업 파일 만들기',
      included: '모든 글과 작품, 학습 기록, 설정을 담아요',
      excluded: '지난 원고, 휴지통, 구매 내역은 담지 않아요',
      unencrypted: '암호가 없어서 파일만 있으면 누구나 읽어요',
      save: '폴더에 저장',
      share: '파일 공유',
      lastSaved: '폴더에 저장한 날: {{date}}',
      neverSaved: '아직 폴더에 저장하지 않았어요',
      outcome: {
        saved: '백업 파일을 저장했어요.',
        'share-sheet-closed':
          '파일을 보냈는지 앱은 알 수 없어요. 보낸 곳에 파일이 있는지 확인해 주세요.',
        'too-large':
          '100MB가 넘는 파일은 복원할 수 없어서 만들지 않았어요. 작품 몇 편을 내보낸 뒤 지우고 다시 해 보세요.',
        failed: '백업하지 못했어요. 저장 공간을 비우고 다시 해 보세요.',
      },
    },
    restore: {
      title: '파일에서 복원하기',
      description:
        '이 기기의 글은 지우지 않아요. 같은 글의 내용이 다르면 나중에 쓴 쪽을 남기고, 먼저 쓴 쪽은 지난 원고에 넣어 둬요.',
      chooseFile: '백업 파일 고르기',
      previewTitle: '백업에 담긴 내용',
      createdAt: '만든 날',
      workCount: '작품',
      finishedCount: '완성한 글',
      draftCount: '쓰고 있는 글',
      attemptCount: '훈련 기록',
      goalDayCount: '목표를 채운 날',
      settingsNote: '설정도 백업에 담긴 대로 바뀌어요.',
      confirm: '복원하기',
      writeFailed: '복원하지 못했어요. 저장 공간을 비우고 다시 해 보세요. 바뀐 내용은 없어요.',
      failure: {
        'too-large': '100MB가 넘는 파일이라 읽지 않았어요. 바뀐 내용은 없어요.',
        foreign: '글쓰기 공방의 백업 파일이 아니에요. 바뀐 내용은 없어요.',
        truncated:
          '백업 파일이 중간에 잘렸거나 깨졌어요. 파일을 다시 옮겨 주세요. 바뀐 내용은 없어요.',
        'newer-version':
          '새 버전에서 만든 백업이에요. 앱을 먼저 업데이트해 주세요. 바뀐 내용은 없어요.',
        invalid:
          '백업 속 기록이 빠졌거나 달라졌어요. 다른 백업 파일을 골라 주세요. 바뀐 내용은 없어요.',
        unreadable:
          '파일을 읽지 못했어요. 이 기기에 내려받은 뒤 다시 골라 주세요. 바뀐 내용은 없어요.',
      },
    },
    summary: {
      title: '복원했어요',
      added: '가져온 글',
      replaced: '백업 내용으로 바꾼 글',
      kept: '이 기기 내용을 남긴 글',
      identical: '이미 같은 글',
      note: '학습 기록과 설정도 함께 가져왔어요.',
      conflictNote: '내용이 달랐던 글은 먼저 쓴 쪽을 지난 원고에 넣어 뒀어요.',
      open: '내 글 보러 가기',
    },
    newPhone: {
      link: '백업 파일에서 복원하기',
      title: '복원',
      heading: '휴대폰을 바꿨나요?',
      introduction:
        '쓰던 휴대폰의 설정에서 ‘백업과 복원’을 열고,\n백업 파일을 이 휴대폰으로 보내 주세요.',
    },
  },
});
