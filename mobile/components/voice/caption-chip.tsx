import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Mic from 'lucide-react-native/icons/mic'
import { useRef, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useCameraStore, useVoiceState } from '@/components/runtime/store-hooks'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { getUprightPreviewSize } from '@/components/ui/viewfinder-layout'
import { formatCommand } from './command-appearance'

/** Of the preview's width. It keeps the transcript clear of the brightness track. */
const MAX_TRANSCRIPT_WIDTH_FRACTION = 0.55

/** Hidden from screen readers, which would speak a phrase into the open microphone. */
export function CaptionChip(): ReactNode {
  return (
    <View
      aria-hidden
      testID="voice-caption"
      className="pointer-events-none min-h-8 flex-row items-center gap-1.5 rounded-full bg-card px-3">
      <CaptionContent />
    </View>
  )
}

function CaptionContent(): ReactNode {
  const caption = useVoiceState((state) => state.caption)
  const isListening = useVoiceState((state) => state.status === 'listening')

  if (caption?.kind === 'transcript') return <Transcript text={caption.text} />
  if (caption) {
    return (
      <>
        <Icon icon={Check} color="success" size={15} strokeWidth={2.4} />
        <Text variant="strong" className="shrink text-sm">
          {formatCommand(caption.command)}
        </Text>
      </>
    )
  }
  return (
    <>
      <Icon
        icon={isListening ? Mic : Ellipsis}
        color={isListening ? 'primary' : 'muted-foreground'}
        size={15}
      />
      <Text variant="strong" className="shrink text-sm">
        {isListening ? 'What can I say?' : 'Waiting for mic'}
      </Text>
      <Icon icon={ChevronRight} color="muted-foreground" size={15} />
    </>
  )
}

/** One line that follows the newest words. */
function Transcript({ text }: { text: string }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null)
  const maxWidth = MAX_TRANSCRIPT_WIDTH_FRACTION * useCameraStore(getUprightPreviewSize).width
  return (
    <>
      <Icon icon={Mic} color="primary" size={15} />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        className="shrink grow-0"
        style={{ maxWidth }}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}>
        <Text variant="caption">{text}</Text>
      </ScrollView>
    </>
  )
}
