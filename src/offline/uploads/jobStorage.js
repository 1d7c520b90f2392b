// Layout: uploads/<userId>/<reportId>/ holds <photoId>.jpg and job.<revision>.json.
//
// A job exists once its first revision does, which is written after its photos. No revision is
// overwritten, because replacing a file deletes it first and the app can be killed in between.

const ROOT_DIRECTORY = "uploads";
const FORMAT_VERSION = 1;
const JOB_FILE_PATTERN = /^job\.(\d+)\.json$/;

const getJobFileName = (revision) => `job.${revision}.json`;
const getPhotoFileName = (photoId) => `${photoId}.jpg`;

async function listSubdirectories(fileStore, directory) {
  const entries = await fileStore.listEntries(directory);
  return entries.filter((entry) => entry.isDirectory).map(({ name }) => `${directory}/${name}`);
}

/** Resolves to 0 if `directory` holds no job. */
async function findLatestRevision(fileStore, directory) {
  const entries = await fileStore.listEntries(directory);
  return Math.max(0, ...entries.map(({ name }) => Number(JOB_FILE_PATTERN.exec(name)?.[1] ?? 0)));
}

/** Counts the jobs of all users, without reading them. */
export async function countStoredJobs(fileStore) {
  let jobCount = 0;
  for (const userDirectory of await listSubdirectories(fileStore, ROOT_DIRECTORY)) {
    for (const directory of await listSubdirectories(fileStore, userDirectory)) {
      if (await findLatestRevision(fileStore, directory)) jobCount += 1;
    }
  }
  return jobCount;
}

export function createJobStorage(fileStore, userId) {
  const userDirectory = `${ROOT_DIRECTORY}/${userId}`;
  const getDirectory = (reportId) => `${userDirectory}/${reportId}`;
  const getPhotoPath = (reportId, photoId) =>
    `${getDirectory(reportId)}/${getPhotoFileName(photoId)}`;

  // URIs are absolute, so they are resolved on each read and never stored.
  function getPhotoUris({ id, photoIds }) {
    return Promise.all(photoIds.map((photoId) => fileStore.getUri(getPhotoPath(id, photoId))));
  }

  async function readJob(directory) {
    const revision = await findLatestRevision(fileStore, directory);
    if (revision === 0) return null;
    const path = `${directory}/${getJobFileName(revision)}`;
    const { formatVersion, ...job } = JSON.parse(await fileStore.readText(path));
    if (formatVersion !== FORMAT_VERSION) {
      throw new Error(`${path} has formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`);
    }
    return { ...job, photoUris: await getPhotoUris(job.report) };
  }

  /** Resolves to the readable jobs, and whether there may be others. */
  async function readJobs() {
    try {
      const directories = await listSubdirectories(fileStore, userDirectory);
      const results = await Promise.allSettled(directories.map(readJob));
      return {
        jobs: results.map((result) => result.value).filter(Boolean),
        hasReadFailed: results.some((result) => result.status === "rejected"),
      };
    } catch {
      return { jobs: [], hasReadFailed: true };
    }
  }

  async function removeOtherFiles(directory, keptNames) {
    for (const { name } of await fileStore.listEntries(directory)) {
      if (!keptNames.includes(name)) await fileStore.remove(`${directory}/${name}`);
    }
  }

  async function writeJob({ report, status, attempts, lastError }) {
    const directory = getDirectory(report.id);
    const fileName = getJobFileName((await findLatestRevision(fileStore, directory)) + 1);
    const content = {
      formatVersion: FORMAT_VERSION,
      report,
      // A retry delay does not outlast the session.
      status: status === "delayed" ? "queued" : status,
      attempts,
      lastError,
    };
    await fileStore.writeText(`${directory}/${fileName}`, JSON.stringify(content));

    // The job is saved. Files that cannot be removed now are removed with its directory.
    const keptNames = [fileName, ...report.photoIds.map(getPhotoFileName)];
    await removeOtherFiles(directory, keptNames).catch(() => {});
  }

  async function createPhotoPart(reportId, photoId) {
    const path = getPhotoPath(reportId, photoId);
    // React Native reports a missing file as a network error, which would be retried forever.
    if (!(await fileStore.exists(path))) throw new Error("A photo is missing from this phone.");
    return fileStore.createFormPart(path, "image/jpeg");
  }

  return {
    readJobs,
    writeJob,
    removeJob: (reportId) => fileStore.remove(getDirectory(reportId)),
    importPhoto: (reportId, photoId, uri) =>
      fileStore.importFile(uri, getPhotoPath(reportId, photoId)),
    getPhotoUris,
    createPhotoPart,
  };
}
