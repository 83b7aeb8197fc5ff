import { useState } from 'react';

import Notice from '../../common/Notice.js';

const MAX_COLLAPSED_COUNT = 5;

/** A Notice about one file, which its title names, or about several, which it lists. */
const FileNotice = ({ fileNames, formatTitle, message, ...noticeProps }) => {
  const [isCollapsed, setIsCollapsed] = useState(fileNames.length > MAX_COLLAPSED_COUNT);
  if (fileNames.length === 1) {
    return <Notice title={formatTitle(fileNames[0])} message={message} {...noticeProps} />;
  }
  const visibleNames = isCollapsed ? fileNames.slice(0, MAX_COLLAPSED_COUNT) : fileNames;
  return (
    <Notice
      title={formatTitle(`${fileNames.length} files`)}
      message={[...visibleNames.map((name) => `• ${name}`), message].join('\n')}
      action={isCollapsed && { label: 'Show all', onPress: () => setIsCollapsed(false) }}
      {...noticeProps}
    />
  );
};

export default FileNotice;
