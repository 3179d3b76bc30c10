import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {Image} from 'react-native';
import UnreadableFile from '../../components/attachments/unreadable_file';
import {useFileUri} from '../../components/attachments/use_file_uri';
import ViewerFrame from '../../components/attachments/viewer_frame';
import ZoomableImage from '../../components/attachments/zoomable_image';
import {useTheme} from '../../theme/use_theme';
import {getAttachmentTitle} from '../../utils/attachments';
import {useRouteAttachment} from './use_route_attachment';

function ImageContent({attachments, attachment}) {
  const {uri, isUnreadable, reportReadError} = useFileUri(
    attachments,
    attachment.filePath,
  );
  const [imageSize, setImageSize] = useState(null);

  useEffect(() => {
    if (uri !== undefined) {
      Image.getSize(
        uri,
        (width, height) => setImageSize({width, height}),
        reportReadError,
      );
    }
  }, [reportReadError, uri]);

  if (isUnreadable) {
    return <UnreadableFile attachments={attachments} attachment={attachment} />;
  }
  return (
    imageSize && (
      <ZoomableImage
        uri={uri}
        label={getAttachmentTitle(attachment)}
        imageSize={imageSize}
        onError={reportReadError}
      />
    )
  );
}

/** Route parameters: `{pageId, attachmentId, isReadOnly}`. */
function ImageViewerScreen({route: {params}}) {
  const attachmentProps = useRouteAttachment(params);
  const {colors} = useTheme();
  return (
    <ViewerFrame
      {...attachmentProps}
      isReadOnly={params.isReadOnly}
      backgroundColor={colors.background}>
      <ImageContent {...attachmentProps} />
    </ViewerFrame>
  );
}

export default observer(ImageViewerScreen);
