import {useRef} from 'react';
import FormSection from '../../components/common/form_section';
import TextField from '../../components/common/text_field';
import {useTextField} from '../../components/common/use_text_field';
import EditorSheet from '../../components/sheets/editor_sheet';
import {getAttachmentTitle, parseFileTitle} from '../../utils/attachments';
import {useRouteAttachment} from './use_route_attachment';

/** Route parameters: `{pageId, attachmentId}`. */
export default function FileTitleEditorScreen({route}) {
  const {attachments, attachment} = useRouteAttachment(route.params);
  const editorRef = useRef(null);
  const titleField = useTextField(
    getAttachmentTitle(attachment),
    parseFileTitle,
  );

  function saveTitle() {
    return (
      titleField.validate() &&
      attachments.renameFile(attachment.id, titleField.value)
    );
  }

  return (
    <EditorSheet
      ref={editorRef}
      title="Rename file"
      hasChanges={titleField.hasChanged}
      onSave={saveTitle}>
      <FormSection title="File name">
        <TextField
          {...titleField.props}
          label="File name"
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={() => editorRef.current.submit()}
        />
      </FormSection>
    </EditorSheet>
  );
}
