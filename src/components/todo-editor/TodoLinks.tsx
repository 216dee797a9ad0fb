import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import LinkIcon from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import { findLinks } from '@/domain/todos/findLinks';
import type { Todo } from '@/domain/todos/todo';
import { useAction } from '@/hooks/useAction';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { openLink } from '@/use-cases/notes/openLink';

interface TodoLinksProps {
  todo: Todo | null;
  details: string;
}

/** A row for an imported to-do's page, and one for each link in `details`. */
export function TodoLinks({ todo, details }: TodoLinksProps): ReactElement | null {
  const openAction = useAction(openLink);
  const links = findLinks(details).filter(({ url }) => url !== todo?.url);
  if (todo?.url) {
    links.unshift({
      url: todo.url,
      label: todo.platformName ? `Open in ${todo.platformName}` : 'Open its page',
    });
  }
  if (links.length === 0) return null;

  return (
    <ListGroup>
      {links.map(({ url, label }) => (
        <ListRow
          key={url}
          role="link"
          icon={url === todo?.url ? ExternalLinkIcon : LinkIcon}
          iconVariant="plain"
          title={label}
          titleColor="accent"
          titleLineCount={1}
          hasChevron={false}
          onPress={() => openAction.run(url)}
        />
      ))}
    </ListGroup>
  );
}
