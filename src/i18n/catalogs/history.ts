import { defineCatalog } from '../define-catalog';

export const historyCatalog = defineCatalog({
  en: {
    dateTime: '{{date}}, {{time}}',
    currentLength: 'Now {{length}}',
    longer: '{{difference, number}} more than now',
    shorter: '{{difference, number}} fewer than now',
    reason: {
      pause: 'Before you resumed writing',
      'large-deletion': 'Before a large deletion',
      finish: 'When you finished it',
      'revision-restore': 'Before a restore',
      'backup-restore': 'Set aside by a backup restore',
    },
    retention:
      'All revisions are kept for 7 days, then the longest one per day, and after 90 days the longest per month. Those saved when you finish a piece or restore a backup are always kept.',
    empty: {
      gridText: 'Safe',
      title: 'No revisions yet',
      description:
        'A copy is kept when you resume after a break, before a large deletion, and when you finish.',
    },
    view: { label: 'View', changes: 'Changes', text: 'Full text' },
    legend: { title: 'If you restore', added: 'Comes back', removed: 'Goes away' },
    change: {
      added: 'Comes back: {{text}}',
      removed: 'Goes away: {{text}}',
      edited: 'Now: {{oldText}} After restoring: {{text}}',
    },
    showUnchanged_one: '{{count, number}} unchanged passage',
    showUnchanged_other: '{{count, number}} unchanged passages',
    identical: 'This revision is the same as your current text.',
    onlySpacing: 'Only blank lines or spacing differ from your current text.',
    noText: 'Every slot is empty in this revision.',
    copy: 'Copy this revision',
    restore: 'Restore this revision',
    keepsCurrent: 'Your current text stays in the history.',
    restored: 'Revision restored',
    undone: 'Restore undone',
  },
  ko: {
    dateTime: '{{date}} {{time}}',
    currentLength: '지금 {{length}}',
    longer: '지금보다 {{difference, number}}자 길어요',
    shorter: '지금보다 {{difference, number}}자 짧아요',
    reason: {
      pause: '쉬었다가 이어 쓰기 전',
      'large-deletion': '많이 지우기 전',
      finish: '완성했을 때',
      'revision-restore': '원고를 되살리기 전',
      'backup-restore': '백업을 복원하며 남긴 원고',
    },
    retention:
      '7일 동안은 모든 원고를 남겨요. 그 뒤로는 하루에 하나, 90일이 지나면 한 달에 하나씩 가장 긴 원고만 남겨요. 완성할 때나 백업을 복원할 때 남긴 원고는 지우지 않아요.',
    empty: {
      gridText: '첫 원고',
      title: '아직 지난 원고가 없어요',
      description: '쉬었다가 다시 쓸 때, 많이 지울 때,\n완성할 때마다 원고를 남겨 둘게요.',
    },
    view: { label: '보기', changes: '달라진 곳', text: '원고 전체' },
    legend: { title: '되살리면', added: '돌아오는 글', removed: '빠지는 글' },
    change: {
      added: '돌아오는 글: {{text}}',
      removed: '빠지는 글: {{text}}',
      edited: '지금: {{oldText}} 되살리면: {{text}}',
    },
    showUnchanged_other: '같은 대목 {{count, number}}개',
    identical: '지금 글과 같은 원고예요.',
    onlySpacing: '지금 글과 빈 줄이나 공백만 달라요.',
    noText: '모든 칸이 비어 있는 원고예요.',
    copy: '이 원고 복사하기',
    restore: '이 원고 되살리기',
    keepsCurrent: '지금 글도 지난 원고에 남겨 둬요.',
    restored: '지난 원고를 되살렸어요',
    undone: '되살리기 전으로 돌아왔어요',
  },
});
