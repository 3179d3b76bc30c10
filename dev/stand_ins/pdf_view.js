import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {useStableCallback} from '../../src/components/common/use_stable_callback';

const PDFJS_DIRECTORY = '/vendor/pdfjs';

const SCROLLER_STYLE = {position: 'absolute', inset: 0, overflowY: 'auto'};
const PAGE_STYLE = {
  display: 'block',
  width: '100%',
  marginBottom: 10,
  background: 'white',
};

let pdfjsPromise;

/** pdf.js is an ES module that Metro cannot bundle. It defines `window.pdfjsLib`. */
function loadPdfjs() {
  pdfjsPromise ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.type = 'module';
    script.src = `${PDFJS_DIRECTORY}/pdf.min.mjs`;
    script.onload = () => resolve(window.pdfjsLib);
    script.onerror = () => reject(new Error(`${script.src} did not load`));
    document.head.append(script);
  });
  return pdfjsPromise;
}

async function createLoadingTask(url, password) {
  const pdfjs = await loadPdfjs();
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_DIRECTORY}/pdf.worker.min.mjs`;
  return pdfjs.getDocument({url, password, isEvalSupported: false});
}

async function readPages(loadingTask) {
  const pdf = await loadingTask.promise;
  return Promise.all(
    Array.from({length: pdf.numPages}, (_, index) => pdf.getPage(index + 1)),
  );
}

/** Draws `page` when it first scrolls into view. */
function PdfPage({page}) {
  const canvasRef = useRef(null);
  const {width, height} = page.getViewport({scale: 1});

  useEffect(() => {
    const canvas = canvasRef.current;
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        const scale = (canvas.clientWidth * devicePixelRatio) / width;
        const viewport = page.getViewport({scale});
        canvas.width = viewport.width;
        canvas.height = viewport.height;
        const canvasContext = canvas.getContext('2d');
        page.render({canvasContext, viewport}).promise.catch(console.warn);
      }
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page, width]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`PDF page ${page.pageNumber}`}
      style={{...PAGE_STYLE, aspectRatio: width / height}}
    />
  );
}

/** Renders with pdf.js. It has no pinch zoom and no links. */
export default function BrowserPdfView({
  ref,
  uri,
  password,
  onLoad,
  onPageChange,
  onPasswordRequired,
  onError,
}) {
  const scrollerRef = useRef(null);
  const jumpScrollTopRef = useRef(null);
  const [pages, setPages] = useState([]);

  const handlePages = useStableCallback(loadedPages => {
    setPages(loadedPages);
    onLoad(loadedPages.length);
  });
  const handleError = useStableCallback(error =>
    error.name === 'PasswordException' ? onPasswordRequired() : onError(error),
  );

  useEffect(() => {
    let isMounted = true;
    const taskPromise = createLoadingTask(uri, password);
    taskPromise.then(readPages).then(
      loadedPages => isMounted && handlePages(loadedPages),
      error => isMounted && handleError(error),
    );
    return () => {
      isMounted = false;
      taskPromise.then(task => task.destroy()).catch(console.warn);
    };
  }, [handleError, handlePages, password, uri]);

  useImperativeHandle(ref, () => ({
    goToPage(pageIndex) {
      const scroller = scrollerRef.current;
      scroller.scrollTop = scroller.children[pageIndex].offsetTop;
      jumpScrollTopRef.current = scroller.scrollTop;
      onPageChange(pageIndex);
    },
  }));

  function handleScroll({currentTarget}) {
    const {scrollTop, scrollHeight, clientHeight} = currentTarget;
    if (scrollTop !== jumpScrollTopRef.current) {
      jumpScrollTopRef.current = null;
      const progress = scrollTop / Math.max(scrollHeight - clientHeight, 1);
      onPageChange(Math.round(progress * (pages.length - 1)));
    }
  }

  return (
    <div ref={scrollerRef} onScroll={handleScroll} style={SCROLLER_STYLE}>
      {pages.map(page => (
        <PdfPage key={page.pageNumber} page={page} />
      ))}
    </div>
  );
}
